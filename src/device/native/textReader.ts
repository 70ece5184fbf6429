import TextRecognition, {
  TextRecognitionScript,
} from '@react-native-ml-kit/text-recognition';
import { SCRIPT_OF, type Script } from '../../domain/scripts';
import type { TextReader } from '../textReader';
import { fileUri } from './files';

const RECOGNISERS: Record<Script, TextRecognitionScript> = {
  latin: TextRecognitionScript.LATIN,
  chinese: TextRecognitionScript.CHINESE,
  japanese: TextRecognitionScript.JAPANESE,
  korean: TextRecognitionScript.KOREAN,
};

export const nativeTextReader: TextReader = {
  async read(imagePath, lang) {
    const { text } = await TextRecognition.recognize(
      fileUri(imagePath),
      RECOGNISERS[SCRIPT_OF[lang]],
    );
    return text;
  },
};
