import { type } from 'arktype';

const DATE_TIME_WITH_OFFSET_PATTERN =
  /^(?:19|2\d)\d\d-\d\d-\d\dT\d\d:\d\d(?::[0-5]\d(?:\.\d+)?)?(?:Z|[+-](?:0\d|1[0-4]):\d\d)$/;

/** An ISO 8601 instant. A time without a UTC offset is ambiguous and fails. */
export const timestampSchema = type('string.date.iso').narrow(
  (timestamp, context) =>
    DATE_TIME_WITH_OFFSET_PATTERN.test(timestamp) ||
    context.mustBe('an ISO 8601 date and time with a UTC offset'),
);
