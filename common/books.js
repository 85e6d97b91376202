/** Reads a receipt's or a member's number as people write it: 42, #42, No. 0042. */
export function typedNumber(typed) {
  const [, digits] =
    /^(?:#|n[or]\.?)?(\d{1,9})$/i.exec(typed.normalize('NFKC').replace(/\s/g, '')) ?? [];
  return digits && Number(digits);
}
