import type {
  Bbox,
  CityMatch,
  DayEvent,
  Language,
  LanguagePair,
  PhotoReply,
  PhotoRequest,
  PlaceMatch,
  ReportReply,
  ReportRequest,
  RouteRequest,
  StopEvent,
  TranslateReply,
  TranslateTextRequest,
} from '@temavia/contract';
import type { Upload } from '../device/files';

export type RoutePart = DayEvent | StopEvent;

/** Every call rejects with a `Failure`, and rejects promptly once its signal aborts. */
export interface ModelApi {
  /** Resolves only when the server has said that the route is whole. */
  streamRoute(
    request: RouteRequest,
    onPart: (part: RoutePart) => void,
    signal: AbortSignal,
  ): Promise<void>;
  translateText(
    request: TranslateTextRequest,
    signal: AbortSignal,
  ): Promise<TranslateReply>;
  translateAudio(
    pair: LanguagePair,
    audio: Upload,
    signal: AbortSignal,
  ): Promise<TranslateReply>;
  askPhoto(
    request: PhotoRequest,
    image: Upload,
    signal: AbortSignal,
  ): Promise<PhotoReply>;
  writeReport(
    request: ReportRequest,
    signal: AbortSignal,
  ): Promise<ReportReply>;
  findCity(
    query: string,
    lang: Language,
    signal: AbortSignal,
  ): Promise<CityMatch | null>;
  findPlace(
    name: string,
    bbox: Bbox,
    signal: AbortSignal,
  ): Promise<PlaceMatch | null>;
}
