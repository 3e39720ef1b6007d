import {useEffect, useEffectEvent, useRef} from 'react';

interface Props {
  onUnavailable(): void;
}

const CameraFeed = ({onUnavailable}: Props) => {
  const video = useRef<HTMLVideoElement>(null);
  const giveUp = useEffectEvent(onUnavailable);
  useEffect(() => {
    const opening = navigator.mediaDevices
      .getUserMedia({video: {facingMode: 'environment'}})
      .then(
        stream => {
          if (video.current) {
            video.current.srcObject = stream;
          }
          return stream;
        },
        () => giveUp(),
      );
    return () => {
      opening.then(stream =>
        stream?.getTracks().forEach(track => track.stop()),
      );
    };
  }, []);
  return <video ref={video} autoPlay muted playsInline style={videoStyle} />;
};

const videoStyle = {width: '100%', height: '100%', objectFit: 'cover'} as const;

export default CameraFeed;
