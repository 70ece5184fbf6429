import type { PlannedPlace, Point } from '@temavia/contract';
import type { ComponentType } from 'react';
import type { Journey } from '../domain/entities';
import type { MapInsets, MapSize } from '../domain/mapFrame';

export interface PinLook {
  number: number;
  state: 'open' | 'done' | 'waiting';
  selected: boolean;
}

/** Its position is WGS-84, like every stored one. */
export interface MapPin extends Point, PinLook {
  /** Its name for screen readers. */
  label: string;
}

export interface MapCanvasProps {
  /** The pins of each day in walking order, at least one in all. A line joins each day's. */
  trails: MapPin[][];
  countryCode: string;
  size: MapSize;
  insets: MapInsets;
  Pin: ComponentType<PinLook>;
  onSelect(pinNumber: number): void;
}

export type MapCity = Pick<Journey, 'city' | 'countryCode'>;

export interface MapService {
  /** Fills its parent and frames the pins. Null in a build without a maps key. */
  Canvas: ComponentType<MapCanvasProps> | null;
  /** Hands a place to the phone's maps app, by name when it has no pin. Rejects without one. */
  openPlace(place: PlannedPlace, within: MapCity): Promise<void>;
}
