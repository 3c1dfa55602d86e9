import type { Feature } from '../core/http/api';

export const expensesFeature: Feature = () => undefined;
