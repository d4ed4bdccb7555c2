import cases from '../../../server/internal/domain/testdata/status-transitions.json';
import { applyEvent, findRefusal, getDropoffPlace } from './status-transition';

const getPlace = ({ event, routeType, stopKind }) =>
  getDropoffPlace(event, routeType, stopKind);

test.each(cases.filter(testCase => testCase.expected))('$name', testCase => {
  const { before, event, handoverRequired, expected } = testCase;
  const place = getPlace(testCase);

  expect(findRefusal(before, event, place, handoverRequired)).toBeUndefined();
  expect(applyEvent(before, event, place)).toEqual(expected);
});

test.each(cases.filter(testCase => testCase.expectedError))(
  '$name',
  testCase => {
    const { before, event, handoverRequired, expectedError } = testCase;

    expect(
      findRefusal(before, event, getPlace(testCase), handoverRequired),
    ).toBe(expectedError);
  },
);
