import { render } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { UiProvider } from '../src/components';

const haptics = { select: jest.fn(), success: jest.fn(), error: jest.fn() };
const getNow = () => new Date('2027-01-11T08:40:00+03:00');

/** Renders a presentational component in Arabic, without the API, stores or navigation. */
export function renderComponent(element: ReactElement, { isOnline = true } = {}) {
  return render(
    <UiProvider
      role="teacher"
      timeZone="Asia/Riyadh"
      getNow={getNow}
      isOnline={isOnline}
      haptics={haptics}
      DatePicker={() => null}
    >
      {element}
    </UiProvider>,
  );
}
