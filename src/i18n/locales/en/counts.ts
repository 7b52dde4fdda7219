/** `1 drive`, `1,200 drives`. */
export function countDrives(count: number): string {
  return count === 1 ? '1 drive' : `${count.toLocaleString('en-GB')} drives`;
}
