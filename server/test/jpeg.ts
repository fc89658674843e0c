export const segment = (marker, body: string | Buffer) => {
  const bytes = Buffer.from(body);
  const length = bytes.length + 2;
  return Buffer.concat([Buffer.of(0xff, marker, length >> 8, length), bytes]);
};

/** The outline of a JPEG, with `mark` as its picture and `before` ahead of it. */
export const jpeg = (mark: string | Buffer, ...before: Buffer[]) =>
  Buffer.concat([
    Buffer.of(0xff, 0xd8),
    ...before,
    segment(0xda, ''),
    Buffer.from(mark),
    Buffer.of(0xff, 0xd9),
  ]);
