/** A file is named `stamp.id.jpg`, so that the folder alone tells whose image it is and which came last. */
export const idOfImage = (name: string): string => name.split('.')[1] ?? '';

const stampOfImage = (name: string): number => Number.parseInt(name, 10);

/** A name that sorts after all of `names`, whatever the clock has done since they were made. */
export function nextImageName(id: string, names: readonly string[], now: number): string {
  const stamp = Math.max(now, ...names.map((name) => stampOfImage(name) + 1));
  return `${String(stamp).padStart(15, '0')}.${id}.jpg`;
}
