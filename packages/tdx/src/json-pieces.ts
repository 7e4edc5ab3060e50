const [QUOTE, BACKSLASH, COMMA, OPEN_LIST, CLOSE_LIST, OPEN_OBJECT, CLOSE_OBJECT] =
  Buffer.from('"\\,[]{}');

/** Follows JSON text from chunk to chunk, to tell where the items of an outermost list end. */
class ListScanner {
  private depth = 0;
  private isList = false;
  private inString = false;
  private escaped = false;

  /** The index of the chunk's last comma between two items. */
  lastBreak(chunk: Buffer): number | undefined {
    let found: number | undefined;
    for (let index = 0; index < chunk.length; index++) {
      const code = chunk[index];
      if (this.escaped) this.escaped = false;
      else if (code === QUOTE) this.inString = !this.inString;
      else if (this.inString) this.escaped = code === BACKSLASH;
      else if (code === COMMA && this.depth === 1 && this.isList) found = index;
      else if (code === CLOSE_LIST || code === CLOSE_OBJECT) this.depth--;
      else if (code === OPEN_LIST || code === OPEN_OBJECT) {
        if (this.depth++ === 0) this.isList = code === OPEN_LIST;
      }
    }
    return found;
  }
}

/**
 * Parses a JSON list as a series of shorter lists, and any other value whole. A region's estimates
 * run to tens of megabytes, which in one piece would stop every timer and swell the heap.
 *
 * Only bytes are held between chunks. Text or rows would be moved to the old heap, and splinter it.
 */
export async function readJsonPieces(
  chunks: AsyncIterable<Buffer>,
  onPiece: (piece: unknown) => void,
): Promise<void> {
  const scanner = new ListScanner();
  let pending: Buffer[] = [];
  // Trimming drops a byte order mark too.
  const parse = (parts: Buffer[]): void => onPiece(JSON.parse(String(Buffer.concat(parts)).trim()));
  for await (const chunk of chunks) {
    const cut = scanner.lastBreak(chunk);
    if (cut === undefined) pending.push(chunk);
    else {
      parse([...pending, chunk.subarray(0, cut), Buffer.from(']')]);
      pending = [Buffer.from('['), chunk.subarray(cut + 1)];
    }
  }
  parse(pending);
}
