// What pdf.js needs and the phone's runtime lacks, beyond the polyfills that unpdf includes.

const polyfilledClone = globalThis.structuredClone;
// pdf.js passes `null` as the options, which the standard allows and Expo's polyfill throws on.
globalThis.structuredClone = (value) => polyfilledClone(value);

// Without this, pdf.js silently ends a page's operator list at its first font. It only ever
// shortens a buffer that it then discards, so a copy is equivalent.
Object.defineProperty(ArrayBuffer.prototype, 'transferToFixedLength', {
  configurable: true,
  writable: true,
  value(this: ArrayBuffer, byteLength: number): ArrayBuffer {
    return this.slice(0, byteLength);
  },
});

export {};
