const tasks = [];

/** Puts off a clean-up until the test file ends. Unlike `afterAll`, it also works inside a test. */
export const afterFile = (task) => void tasks.push(task);

export async function cleanUp() {
  while (tasks.length > 0) await tasks.pop()();
}
