import { createStore } from 'zustand/vanilla';

import { getErrorCode } from '../../utils/AppError';

/** Holds the one transient message on screen: `{ messageKey, values, action }`. */
export function createNoticeStore() {
  const store = createStore(() => ({ notice: null }));

  /** `action`, when given, is `{ labelKey, run }`. */
  function showNotice(messageKey, { values, action } = {}) {
    store.setState({ notice: { messageKey, values, action } });
  }

  function showError(error) {
    showNotice(`errors.${getErrorCode(error)}`);
  }

  return {
    ...store,
    showNotice,
    showError,
    dismissNotice: () => store.setState({ notice: null }),

    /** Resolves to whether `promise` succeeded, and shows its error when it did not. */
    async reportFailure(promise) {
      try {
        await promise;
        return true;
      } catch (error) {
        showError(error);
        return false;
      }
    },
  };
}
