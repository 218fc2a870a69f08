/** A flat picture with boxes painted on it, each `[left, top, width, height, colour]`, tilted by `slope`. */
export function paint(width, height, ground, boxes, slope = 0) {
  const data = new Uint8ClampedArray(width * height * 4);
  for (let i = 0; i < width * height; i++) data.set(ground, i * 4);
  for (const [left, top, across, down, colour] of boxes) {
    for (let y = top; y < top + down; y++) {
      for (let x = left; x < left + across; x++) data.set(colour, (Math.round(y + slope * x) * width + x) * 4);
    }
  }
  return { width, height, data };
}

/** A row of square characters shaped like 王. */
export const writing = (left, top, size, count, colour) =>
  Array.from({ length: count }, (_, n) => left + Math.round(n * size * 1.15)).flatMap((x) => {
    const stroke = Math.round(size / 7);
    const bars = [0, Math.round((size - stroke) / 2), size - stroke].map((y) => [x, top + y, size, stroke, colour]);
    return [...bars, [x + Math.round((size - stroke) / 2), top, stroke, size, colour]];
  });

export const letters = (text, certainty = 0.99) =>
  [...text.matchAll(/( ?)(\S)/g)].map(([, space, letter]) => ({ text: letter, certainty, spaceBefore: space !== '' }));
