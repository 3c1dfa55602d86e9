import type { Feature } from '../core/http/api';

export const meetingsFeature: Feature = () => undefined;
