import type { Journey } from '../../domain/entities';
import { letterWidth } from '../../domain/letterWidth';
import { AppText } from '../ui/AppText';

/** For a short, a long and a very long word. */
const SIZES = {
  card: ['display', 'heading', 'title'],
  half: ['title', 'strong', 'small'],
} as const;

const wordWidth = (word: string) =>
  [...word].reduce((width, letter) => width + letterWidth(letter), 0);

interface Props {
  journey: Pick<Journey, 'city' | 'nativeLang'>;
  cover: keyof typeof SIZES;
}

/** A name such as Mönchengladbach is set smaller rather than broken. */
export function CoverCity({ journey: { city, nativeLang }, cover }: Props) {
  const longest = Math.max(...city.split(/[ -]/).map(wordWidth));
  const [usual, smaller, smallest] = SIZES[cover];
  const reduced = longest <= 12 ? smaller : smallest;
  return (
    <AppText
      variant={longest <= 9 ? usual : reduced}
      weight="bold"
      color="onCover"
      lang={nativeLang}
      maxFontSizeMultiplier={cover === 'card' ? 1.5 : undefined}
    >
      {city}
    </AppText>
  );
}
