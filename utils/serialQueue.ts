/** Returns a function that starts each task after all earlier tasks have settled. */
export const createSerialQueue = () => {
  let lastTask: Promise<unknown> = Promise.resolve();
  return <Result>(task: () => Promise<Result>): Promise<Result> => {
    const result = lastTask.then(task);
    lastTask = result.catch(() => {});
    return result;
  };
};
