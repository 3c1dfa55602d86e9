import type { Feature } from '../core/http/api';

export const assetsFeature: Feature = () => undefined;
