type Operation = () => Promise<void>;

/** Returns a function that starts each operation after the previous one has settled. */
export function createSerialQueue(): (operation: Operation) => Promise<void> {
  let previousOperation = Promise.resolve();
  return (operation) => {
    previousOperation = previousOperation.then(operation, operation);
    return previousOperation;
  };
}
