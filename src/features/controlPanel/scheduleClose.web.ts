import type * as native from './scheduleClose';

/** A browser runs a waiting key press before a timeout, so the key would go to the closing sheet. */
function scheduleWebClose(close: () => void): void {
  const runClose = () => {
    clearTimeout(timeoutId);
    removeEventListener('keydown', runClose, true);
    close();
  };
  const timeoutId = setTimeout(runClose);
  addEventListener('keydown', runClose, true);
}

export const scheduleClose = scheduleWebClose satisfies typeof native.scheduleClose;
