import {
  FileSystemError,
  MAX_FILE_BYTES,
  type FileContent,
  type FileReadResult,
} from '../src/services/fileSystem';

const utf8Decoder = new TextDecoder('utf-8', { fatal: true, ignoreBOM: true });
const utf8Encoder = new TextEncoder();

/** Rejects any `path` that is not a plain relative path inside the vault. */
export function assertValidPath(path: string): void {
  const hasInvalidSegment = path.split('/').some(segment => ['', '.', '..'].includes(segment));
  if (hasInvalidSegment || path.includes('\0')) {
    throw new FileSystemError('invalidPath', `Path ${JSON.stringify(path)} is not in the vault`);
  }
}

export function isHiddenPath(path: string): boolean {
  return path.startsWith('.') || path.includes('/.');
}

export function assertWithinSizeLimit(path: string, byteCount: number): void {
  if (byteCount > MAX_FILE_BYTES) {
    throw new FileSystemError(
      'tooLarge',
      `${path} has ${byteCount} bytes, limit ${MAX_FILE_BYTES}`,
    );
  }
}

export function decodeContent(path: string, bytes: Uint8Array): string {
  try {
    return utf8Decoder.decode(bytes);
  } catch {
    throw new FileSystemError('invalidUtf8', `${path} is not valid UTF-8`);
  }
}

export function encodeContent(path: string, content: string): Uint8Array {
  const bytes = utf8Encoder.encode(content);
  assertWithinSizeLimit(path, bytes.length);
  return bytes;
}

/** Turns the failure of one file into a result, so that it does not fail the batch. */
export function captureReadResult(readFile: () => FileContent): FileReadResult {
  try {
    return readFile();
  } catch (error) {
    if (!(error instanceof FileSystemError) || error.code === 'accessLost') throw error;
    return { errorCode: error.code };
  }
}
