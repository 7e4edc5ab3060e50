import type { Writable } from 'node:stream';
import type { RelayEvent } from '@lailo/contract/reminders';
import { Groups } from '../groups.ts';

/** A phone that comes out of a tunnel leaves its old connection behind. */
const MAX_PER_INSTALL = 4;
const MAX_UNREAD_BYTES = 64 * 1024;

/** The open `/events` connections, by install. */
export class Streams {
  private readonly open = new Groups<Writable>();

  has(owner: string): boolean {
    return this.open.of(owner).size > 0;
  }

  add(owner: string, stream: Writable): void {
    this.open.add(owner, stream);
    stream.on('close', () => this.open.delete(owner, stream));
    for (const old of [...this.open.of(owner)].slice(0, -MAX_PER_INSTALL)) old.destroy();
  }

  send(owner: string, event: RelayEvent): void {
    for (const stream of this.open.of(owner)) writeEvent(stream, event);
  }

  closeAll(): void {
    for (const owner of this.open.names()) this.open.of(owner).forEach((stream) => stream.end());
  }
}

export function writeEvent(stream: Writable, event: RelayEvent): void {
  if (stream.writableLength > MAX_UNREAD_BYTES) stream.destroy();
  else if (!stream.writableEnded) stream.write(`data: ${JSON.stringify(event)}\n\n`);
}
