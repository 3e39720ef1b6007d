import {useEffect, useImperativeHandle, useRef} from 'react';
import type {WebFrameProps} from './webFrameProps';

const WebFrame = ({url, title, ref, onMessage}: WebFrameProps) => {
  const frame = useRef<HTMLIFrameElement>(null);
  useImperativeHandle(
    ref,
    () => ({
      post: message => frame.current?.contentWindow?.postMessage(message),
    }),
    [],
  );
  useEffect(() => {
    const listen = ({source, data}: MessageEvent) =>
      source === frame.current?.contentWindow && onMessage?.(data);
    window.addEventListener('message', listen);
    return () => window.removeEventListener('message', listen);
  }, [onMessage]);
  return <iframe ref={frame} src={url} title={title} style={frameStyle} />;
};

const frameStyle = {width: '100%', height: '100%', border: 0};

export default WebFrame;
