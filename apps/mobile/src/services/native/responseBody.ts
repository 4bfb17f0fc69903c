/** Passes each chunk of the body to `onChunk`. An error from `onChunk` cancels the transfer. */
export async function streamResponseBody(
  response: Response,
  onChunk: (chunk: Uint8Array) => void | Promise<void>,
): Promise<void> {
  await response.body?.pipeTo(new WritableStream({ write: onChunk }));
}
