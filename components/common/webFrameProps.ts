import type {Ref} from 'react';

export interface WebFrameHandle {
  post(message: string): void;
}

export interface WebFrameProps {
  url: string;
  title: string;
  ref?: Ref<WebFrameHandle>;
  onMessage?(message: string): void;
}
