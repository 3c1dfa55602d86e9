import type { Feature } from '../core/http/api';

export const paymentsFeature: Feature = () => undefined;
