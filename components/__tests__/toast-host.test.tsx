import { act, fireEvent, render, screen, within } from '@testing-library/react-native';

import { createAppRuntime } from '@/app/create-app-runtime';
import { Sheet } from '@/components/ui/sheet';
import { ToastHost } from '@/components/ui/toast-host';
import { showToast } from '@/lib/toast';
import { RuntimeProvider } from '@/providers/runtime-provider';
import { createFakeServices } from '@/test/fakes/create-fake-services';

let runtime;

beforeEach(() => {
  runtime = createAppRuntime(createFakeServices());
});

afterEach(() => runtime.dispose());

function Hosts({ isSheetVisible }) {
  return (
    <RuntimeProvider runtime={runtime}>
      <Sheet isVisible={isSheetVisible} title="Seat A-14" onClose={() => {}} />
      <ToastHost />
    </RuntimeProvider>
  );
}

it('shows a toast inside the open sheet, also after the root host renders again', async () => {
  await render(<Hosts isSheetVisible={false} />);
  await screen.rerender(<Hosts isSheetVisible />);
  await screen.rerender(<Hosts isSheetVisible />);

  await act(() => showToast({ type: 'error', title: 'Seat just taken' }));

  const sheet = within(screen.getByLabelText('Seat A-14'));
  expect(sheet.getByText('Seat just taken')).toBeOnTheScreen();
});

it('dismisses a toast on a tap', async () => {
  await render(<Hosts isSheetVisible={false} />);
  await act(() => showToast({ type: 'info', title: 'Signed out' }));

  await fireEvent.press(screen.getByText('Signed out'));

  expect(screen.queryByText('Signed out')).toBeNull();
});
