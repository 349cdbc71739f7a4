export const sessionTiles = {
  morning: { icon: 'sunny', tone: 'warning' },
  evening: { icon: 'moon', tone: 'primary' },
} as const;

export const noDeliveryTile = { icon: 'close', tone: 'neutral' } as const;

export const paymentMethodTiles = {
  cash: { icon: 'cash-outline', tone: 'success' },
  wallet: { icon: 'phone-portrait-outline', tone: 'primary' },
  bank: { icon: 'business-outline', tone: 'neutral' },
  other: { icon: 'ellipsis-horizontal', tone: 'neutral' },
} as const;
