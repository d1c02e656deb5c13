// PDFKit reads `import.meta.url` as it loads. Expo compiles `import.meta` to this global, but
// defines it only on the main thread.
Object.assign(globalThis, { __ExpoImportMetaRegistry: { url: location.href } });
