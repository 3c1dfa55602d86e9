import type { Feature } from '../core/http/api';

export const filesFeature: Feature = () => undefined;
