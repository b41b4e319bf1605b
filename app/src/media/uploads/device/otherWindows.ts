// A phone runs one copy of the app, so no other can be sending a stored upload.
export async function heldByOtherWindows(): Promise<string[]> {
  return [];
}
