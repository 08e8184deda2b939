import type { Structure, TaskBlock } from './structure';

/** The parts of a task line; joining them gives the same line. */
export interface TaskLine {
  /** Up to and including the opening bracket. */
  head: string;
  status: string;
  /** The closing bracket and the whitespace after it. */
  separator: string;
  body: string;
  /** Trailing whitespace, with the `\r` of a CRLF. */
  tail: string;
}

export function splitTaskLine({ lines }: Structure, block: TaskBlock): TaskLine {
  const line = lines[block.lineIndex] ?? '';
  const statusOffset = line.indexOf('[') + 1;
  const body = line.slice(block.bodyOffset).trimEnd();
  return {
    head: line.slice(0, statusOffset),
    status: line.charAt(statusOffset),
    separator: line.slice(statusOffset + 1, block.bodyOffset),
    body,
    tail: line.slice(block.bodyOffset + body.length),
  };
}

export function joinTaskLine({ head, status, separator, body, tail }: TaskLine): string {
  return head + status + separator + body + tail;
}

export function isDone({ status }: TaskLine): boolean {
  return status === 'x' || status === 'X';
}
