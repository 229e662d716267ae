/** Repeats a failing `write` for as long as `evict` frees space; then rejects with its error. */
export const writeWithEviction = async (
  write: () => Promise<void>,
  evict: (writeError: unknown) => Promise<boolean>,
): Promise<void> => {
  try {
    await write();
  } catch (error) {
    const hasFreedSpace = await evict(error).catch(() => false);
    if (!hasFreedSpace) {
      throw error;
    }
    await writeWithEviction(write, evict);
  }
};
