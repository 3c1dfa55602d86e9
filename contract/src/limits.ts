export const limits = {
  title: 200,
  projectName: 120,
  longText: 10_000,
  attachments: 10,
  people: 200,
  jsonBytes: 1024 * 1024,
  fileBytes: 25 * 1024 * 1024,
  pageSize: 40,
  largestPage: 100,
} as const;
