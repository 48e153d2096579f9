const PROBE = '//www.google.com/images/cleardot.gif';

/**
 * After a lost connection, Firestore's transport loads an image from Google to test the network. A phone has no
 * `Image` and skips the test; this makes the browser skip it too.
 */
export function skipNetworkProbe(): void {
  globalThis.Image = class extends Image {
    get src() {
      return super.src;
    }

    set src(url: string) {
      super.src = url.includes(PROBE) ? 'data:,' : url;
    }
  };
}
