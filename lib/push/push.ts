import type { Stop } from '@/lib/clock';

export interface PushMessage {
  id: string;
  title: string;
  body: string;
  path: string;
}

export interface Push {
  requestPermission(): Promise<boolean>;
  getToken(): Promise<string | null>;
  onMessage(handler: (message: PushMessage) => void): Stop;
}
