/** Delivers a notification to one device. */
export interface PushSender {
  send(
    token: string,
    message: { id: string; title: string; body: string; path: string },
  ): Promise<'sent' | 'deadToken'>;
}
