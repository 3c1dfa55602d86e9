// The date stays out of the key, so that yesterday's answer still paints.
export const dashboardKey = ['dashboard'] as const;
