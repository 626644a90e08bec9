/* Plain CSS and the browser's own font and controls, so that the simulator is not mistaken for the app. */

.simulator {
  position: fixed;
  inset: 0;
  display: flex;
  background: rgb(var(--color-background));
}
.simulator-text {
  color: rgb(var(--color-text));
  font:
    13px/18px system-ui,
    sans-serif;
  accent-color: rgb(var(--color-primary));
}
.simulator-text h2 {
  font-size: 18px;
  font-weight: 600;
  line-height: 26px;
}
.simulator-text strong {
  font-weight: 600;
}
.simulator-text small,
.simulator-note {
  color: rgb(var(--color-text-muted));
  font-size: 12px;
}
.simulator-clock {
  font-variant-numeric: tabular-nums;
}
.simulator-message {
  display: grid;
  gap: 12px;
  max-width: 720px;
  max-height: 100%;
  margin: auto;
  padding: 24px;
  overflow-y: auto;
}

/* The phone */

.simulator-phone {
  position: relative;
  display: flex;
  flex: 1;
  flex-direction: column;
  min-width: 0;
  overflow: hidden;
  background: rgb(var(--color-background));
}
.simulator-status-bar {
  padding: 12px 20px 2px;
  font-size: 12px;
  font-weight: 600;
}
.simulator-app {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-height: 0;
  isolation: isolate;
}
.simulator-launcher,
.simulator-scrim {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 16px;
  padding: 24px;
}
.simulator-launcher {
  background: linear-gradient(160deg, rgb(var(--color-primary) / 30%), transparent 70%)
    rgb(var(--color-background));
}
.simulator-scrim {
  background: rgb(var(--color-scrim) / 60%);
}
.simulator-picker {
  display: grid;
  gap: 16px;
  width: 260px;
  padding: 20px;
  border-radius: 24px;
  background: rgb(var(--color-raised));
}
.simulator-picker input {
  width: 100%;
  margin-top: 8px;
  padding: 12px;
  border-radius: 10px;
  background: rgb(var(--color-card));
  font-size: 22px;
}
.simulator-picker .simulator-button {
  flex: 1;
  min-height: 44px;
}

/* The panel. In a narrow window, it opens from a handle that appears in the top right corner. */

.simulator-handle {
  position: absolute;
  top: 0;
  right: 0;
  padding: 12px 2px;
  border-radius: 0 0 0 8px;
  opacity: 0;
  background: rgb(var(--color-primary));
  color: rgb(var(--color-on-primary));
  font:
    600 10px/10px system-ui,
    sans-serif;
  writing-mode: vertical-rl;
}
.simulator-handle:hover,
.simulator-handle:focus-visible {
  opacity: 1;
}
@media (hover: none) {
  .simulator-handle {
    opacity: 1;
  }
}
.simulator-panel {
  position: absolute;
  inset: 0;
  padding: 16px;
  overflow-y: auto;
  background: rgb(var(--color-background));
}
.simulator-panel header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 8px 16px;
  margin-bottom: 12px;
}
.simulator-panel header select {
  width: 220px;
}
.simulator-sections {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(250px, 1fr));
  column-gap: 12px;
}
.simulator-section {
  display: flex;
  flex-direction: column;
  gap: 6px;
  margin-bottom: 12px;
  padding: 12px 14px;
  border-radius: 12px;
  background: rgb(var(--color-card));
}
.simulator-section h3 {
  color: rgb(var(--color-primary-text));
  font-weight: 600;
}
.simulator-section dl {
  display: grid;
  grid-template-columns: auto minmax(0, 1fr);
  gap: 4px 12px;
}
.simulator-section dd {
  max-height: 54px;
  overflow: hidden;
  color: rgb(var(--color-text-muted));
  text-align: right;
  overflow-wrap: anywhere;
}

@media (min-width: 800px) {
  .simulator {
    align-items: center;
    justify-content: center;
    gap: 8px;
    padding-left: 24px;
  }
  .simulator-phone {
    flex: none;
    box-sizing: content-box;
    width: 390px;
    height: min(844px, 100% - 48px);
    border: 6px solid rgb(var(--color-disabled));
    border-radius: 34px;
  }
  .simulator-panel {
    position: static;
    flex: 0 1 980px;
    height: min(888px, 100%);
    padding-right: 24px;
  }
}

/* Controls */

.simulator-row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  min-height: 24px;
}
.simulator-row:has(:disabled),
.simulator-button:disabled {
  opacity: 0.45;
}
.simulator-row [type='checkbox'] {
  width: 16px;
  height: 16px;
}
.simulator-row [type='range'] {
  width: 116px;
}
.simulator-row select {
  width: 116px;
  height: 28px;
  padding: 0 4px;
  border-radius: 8px;
  background: rgb(var(--color-raised));
}
.simulator-actions {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}
.simulator-button {
  padding: 5px 9px;
  border: 1px solid rgb(var(--color-disabled));
  border-radius: 8px;
  font-size: 12px;
}
.simulator-button:hover:not(:disabled) {
  border-color: rgb(var(--color-primary-text));
}

/* What the app draws outside its window */

.simulator-notification {
  display: grid;
  gap: 4px;
  padding: 8px 10px;
  border-radius: 10px;
  background: rgb(var(--color-raised));
  text-align: left;
}
.simulator-notification[data-kind='alert'] strong {
  color: rgb(var(--color-warning));
}
.simulator-widget {
  display: flex;
  align-items: center;
  gap: 8px;
  width: 100%;
  min-height: 60px;
  padding: 6px 10px;
  border-radius: 18px;
  background: rgb(var(--color-raised));
  text-align: left;
}
.simulator-widget[data-size='small'] {
  width: 160px;
}
.simulator-widget-button {
  display: grid;
  flex: none;
  place-items: center;
  width: 40px;
  height: 40px;
  border-radius: 50%;
  background: rgb(var(--color-border));
}
.simulator-widget[data-state='on'] .simulator-widget-button {
  background: rgb(var(--color-primary));
}
.simulator-widget-text {
  display: grid;
  flex: 1 1 0;
  min-width: 0;
}
.simulator-widget-text strong {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.simulator-widget-text + .simulator-widget-text {
  padding-left: 8px;
  border-left: 1px solid rgb(var(--color-disabled));
}
