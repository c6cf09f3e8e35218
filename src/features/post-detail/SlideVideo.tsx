import type { Slide } from '@domain/post';
import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useState } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { getCropStyle } from '@/components/CroppedImage';
import { Icon } from '@/components/Icon';
import { Pill } from '@/components/Pill';
import { Touchable } from '@/components/Touchable';
import { showToast } from '@/components/toast';
import { MediaError } from '@/services/MediaProcessor';
import { MAX_VIDEO_DURATION_SEC } from '@/systems/export/exportSlides';
import { formatDuration } from '@/utils/formatDate';
import { useServices } from '../common/ServicesContext';

type Playback = { phase: 'stopped' | 'loading' } | { phase: 'playing' | 'paused'; uri: string };

interface SlideVideoProps {
  slide: Slide;
  localId: string;
  frameRatio: number;
}

/** Plays a video over its poster, on request, because the original may need a download. */
export function SlideVideo({ slide, localId, frameRatio }: SlideVideoProps) {
  const { cameraRoll } = useServices();
  const [playback, setPlayback] = useState<Playback>({ phase: 'stopped' });
  const isPlaying = playback.phase === 'playing';
  const durationSec = slide.durationSec ?? 0;

  function handleError(error: unknown) {
    const isInCloud = error instanceof MediaError && error.reason === 'cloud-unavailable';
    showToast({ message: isInCloud ? 'Couldn’t get it from iCloud' : 'Couldn’t play this video' });
    setPlayback({ phase: 'stopped' });
  }

  function togglePlayback() {
    if ('uri' in playback) {
      setPlayback({ ...playback, phase: isPlaying ? 'paused' : 'playing' });
    } else if (playback.phase === 'stopped') {
      setPlayback({ phase: 'loading' });
      cameraRoll
        .getPlaybackUri(localId)
        .then((uri) => setPlayback({ phase: 'playing', uri }), handleError);
    }
  }

  return (
    <View className="absolute inset-0 items-center justify-center">
      {'uri' in playback && (
        <CroppedVideo
          uri={playback.uri}
          isPlaying={isPlaying}
          style={getCropStyle({ imageSize: slide, crop: slide.crop, frameRatio })}
          onError={handleError}
        />
      )}
      <Touchable
        aria-label={isPlaying ? 'Pause video' : 'Play video'}
        className={
          isPlaying
            ? 'absolute right-1 bottom-1 h-11 w-11 items-center justify-center'
            : 'items-center gap-2'
        }
        onPress={togglePlayback}
      >
        <View
          className={`items-center justify-center rounded-full bg-black/60 ${isPlaying ? 'h-8 w-8' : 'h-16 w-16'}`}
        >
          {playback.phase === 'loading' ? (
            <ActivityIndicator color="white" />
          ) : (
            <Icon name={isPlaying ? 'pause' : 'play'} size={isPlaying ? 16 : 28} tone="onImage" />
          )}
        </View>
        {!isPlaying && (
          <Pill
            className="self-center"
            label={
              durationSec > MAX_VIDEO_DURATION_SEC
                ? `First minute of ${formatDuration(durationSec)}`
                : formatDuration(durationSec)
            }
          />
        )}
      </Touchable>
    </View>
  );
}

interface CroppedVideoProps {
  uri: string;
  isPlaying: boolean;
  style: ReturnType<typeof getCropStyle>;
  onError(error: unknown): void;
}

/** Loops the part of the video that an export contains. */
function CroppedVideo({ uri, isPlaying, style, onError }: CroppedVideoProps) {
  const player = useVideoPlayer(uri, (newPlayer) => {
    newPlayer.loop = true;
    newPlayer.timeUpdateEventInterval = 0.5;
  });
  useEventListener(player, 'timeUpdate', ({ currentTime }) => {
    if (currentTime >= MAX_VIDEO_DURATION_SEC) player.replay();
  });
  useEventListener(player, 'statusChange', ({ status, error }) => {
    if (status === 'error') onError(error);
  });
  useEffect(() => {
    if (isPlaying) player.play();
    else player.pause();
  }, [player, isPlaying]);

  // Android's default surface ignores the rounded, clipping parent.
  return (
    <View style={style}>
      <VideoView
        player={player}
        style={{ width: '100%', height: '100%' }}
        contentFit="cover"
        surfaceType="textureView"
        nativeControls={false}
        playsInline
      />
    </View>
  );
}
