import {
  AudioManager,
  AudioRecorder,
  FileDirectory,
  FileFormat,
  FilePreset,
} from 'react-native-audio-api';
import { Failure } from '../../domain/failure';
import { splitPath } from '../files';
import {
  RECORDING_SAMPLE_RATE,
  type Listening,
  type ListenRequest,
} from '../speechInput';
import { writablePath } from './files';

/** The library reports its errors in results. */
function check(result: { status: string; message?: string }): void {
  if (result.status === 'error') throw new Error(result.message);
}

export async function recordToFile({
  recordingPath,
  onEnded,
}: ListenRequest): Promise<Listening> {
  const { folder, name } = splitPath(recordingPath);
  // Where iOS cannot make the folder, it records elsewhere, and nothing would delete that.
  await writablePath(recordingPath);
  const recorder = new AudioRecorder();

  async function release() {
    recorder.clearOnError();
    // iOS refuses while other audio winds down, which costs the recording nothing.
    await AudioManager.setAudioSessionActivity(false).catch(() => {});
  }

  try {
    check(
      recorder.enableFileOutput({
        format: FileFormat.Wav,
        channelCount: 1,
        preset: { ...FilePreset.Low, sampleRate: RECORDING_SAMPLE_RATE },
        directory: FileDirectory.Cache,
        subDirectory: folder,
      }),
    );
    recorder.onError(onEnded);
    AudioManager.setAudioSessionOptions({
      iosCategory: 'playAndRecord',
      iosMode: 'default',
      iosOptions: ['defaultToSpeaker'],
    });
    await AudioManager.setAudioSessionActivity(true);
    check(
      await recorder.start({ fileNameOverride: name.replace(/\.wav$/, '') }),
    );
  } catch (error) {
    await release();
    throw new Failure('speechUnavailable', error);
  }

  return {
    async stop() {
      check(await recorder.stop().finally(release));
      return { kind: 'recording' };
    },
  };
}
