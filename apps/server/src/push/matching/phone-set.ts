/** A set of devices in a byte each, where a `Set` of a million would take tens of megabytes. */
export class PhoneSet {
  size = 0;
  #marks: Uint8Array = new Uint8Array(0);

  add(device: number): void {
    if (device >= this.#marks.length) this.#marks = Buffer.concat([this.#marks], 2 * device + 1);
    this.size += 1 - this.#marks[device]!;
    this.#marks[device] = 1;
  }

  delete(device: number): void {
    if (device >= this.#marks.length) return;
    this.size -= this.#marks[device]!;
    this.#marks[device] = 0;
  }
}
