import { createSerialTask } from '@/utils/serial-task';

it('shares one run among the calls made during another run', async () => {
  let finishFirstRun = () => {};
  const task = jest.fn(async () => {});
  task.mockImplementationOnce(() => new Promise((resolve) => (finishFirstRun = resolve)));
  const runTask = createSerialTask(task, jest.fn());

  const firstRun = runTask();
  await Promise.resolve();
  const laterRuns = [runTask(), runTask()];
  expect(task).toHaveBeenCalledTimes(1);
  finishFirstRun();
  await Promise.all([firstRun, ...laterRuns]);

  expect(task).toHaveBeenCalledTimes(2);
});

it('passes the error of a failed run to onError', async () => {
  const error = new Error('Run failed');
  const onError = jest.fn();

  await createSerialTask(() => Promise.reject(error), onError)();

  expect(onError).toHaveBeenCalledWith(error);
});

it('runs again after a run that failed', async () => {
  const task = jest.fn(async () => {}).mockRejectedValueOnce(new Error('First run failed'));
  const runTask = createSerialTask(task, jest.fn());

  await runTask();
  await runTask();

  expect(task).toHaveBeenCalledTimes(2);
});
