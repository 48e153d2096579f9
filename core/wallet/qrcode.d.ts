declare module 'qrcode' {
  export function create(
    text: string,
    options: { errorCorrectionLevel: string },
  ): { modules: { size: number } };
}
