export function serveDecoderLocally(): void {}
