import { createSerialTask } from '@/utils/serial-task';

it('shares one run among the calls made during another run', async () => {
  let finishFirstRun = () => {};
  const task = jest.fn(async () => {});
  task.mockImplementationOnce(() => new Promise((resolve) => (finishFirstRun = resolve)));
  const runTask = createSerialTask(task);

  const firstRun = runTask();
  await Promise.resolve();
  const laterRuns = [runTask(), runTask()];
  expect(task).toHaveBeenCalledTimes(1);
  finishFirstRun();
  await Promise.all([firstRun, ...laterRuns]);

  expect(task).toHaveBeenCalledTimes(2);
});

it('runs again after a run that failed', async () => {
  const task = jest.fn(async () => {}).mockRejectedValueOnce(new Error('First run failed'));
  const runTask = createSerialTask(task);

  await expect(runTask()).rejects.toThrow('First run failed');
  await expect(runTask()).resolves.toBeUndefined();
});
