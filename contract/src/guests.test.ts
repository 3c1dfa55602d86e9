import { expect, it } from 'vitest';
import { guestEmails } from './guests';
import { describeIssue } from './problems';

const both = ['huda@example.org', "o'neil@example.com"];

it.each([
  ["huda@example.org, o'neil@example.com"],
  [" Huda@Example.org ;O'Neil@example.com;\r\n"],
  ["\u200fhuda@example.org، \u202ao'neil@example.com\u202c"],
  ["huda@example.org\to'neil@example.com huda@example.org."],
  [`"Sami, Huda" <huda@example.org>, هدى أونيل <o'neil@example.com>`],
  ["mailto:huda@example.org\n'o'neil@example.com'"],
  [['Huda <huda@example.org>', '', "o'neil@example.com"]],
])('reads %j', (typed) => {
  expect(guestEmails.parse(typed)).toEqual(both);
});

it.each([
  ['huda.example.org, Ali <ali@example.org>', 'huda.example.org'],
  ['ali@example.org huda@example', 'huda@example'],
  ['Huda <huda@@example.org>', 'huda@@example.org'],
])('names the mistake in %j, and drops no one silently', (typed, mistake) => {
  const [issue] = guestEmails.safeParse(typed).error.issues;
  expect(describeIssue(issue, 'en')).toBe(`“${mistake}” is not an email address.`);
});
