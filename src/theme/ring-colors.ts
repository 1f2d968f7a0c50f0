export interface RingColors {
  /** The first lap's gradient, from the top of the ring to its bottom. */
  firstLap: [string, string];
  secondLap: string;
}

export const LIGHT_RING_COLORS: RingColors = {
  firstLap: ['#E58F55', '#CF5F45'],
  secondLap: '#7E2F22',
};

export const DARK_RING_COLORS: RingColors = {
  firstLap: ['#EFB786', '#E48570'],
  secondLap: '#A34A38',
};
