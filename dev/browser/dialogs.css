.ios-dialog {
  --tint: light-dark(#0066d6, #409cff);
  --hairline: 0.5px solid light-dark(#3c3c435c, #545458);
  padding: 0;
  border: 0;
  border-radius: 14px;
  outline: none;
  background: light-dark(#f2f2f2, #252527);
  color: light-dark(#000, #fff);
  font:
    17px/22px -apple-system,
    system-ui,
    sans-serif;
  text-align: center;
  pointer-events: auto;
}

.ios-dialog::backdrop {
  background: #0006;
}

.ios-dialog h2 {
  margin: 0;
  font-size: inherit;
  font-weight: 600;
}

.ios-dialog button {
  min-width: 44px;
  min-height: 44px;
  padding: 0;
  border: 0;
  outline: none;
  background: none;
  color: var(--tint);
  font: inherit;
}

.ios-dialog button:is(:active, :focus-visible) {
  background: #8883;
}

.ios-dialog footer {
  display: flex;
  border-top: var(--hairline);
}

.ios-dialog footer button {
  flex: 1;
}

.ios-dialog footer button + button {
  border-left: var(--hairline);
  font-weight: 600;
}

.ios-dialog button.destructive {
  color: light-dark(#d70015, #ff6961);
}

.ios-alert {
  width: 270px;
}

.ios-alert header {
  padding: 19px 16px;
}

.ios-alert p {
  margin: 4px 0 0;
  font-size: 13px;
  line-height: 18px;
}

.ios-date-picker {
  width: 355px;
  max-width: none;
  margin-bottom: calc(var(--inset-bottom) + 10px);
}

.ios-date-picker header {
  display: grid;
  grid-template-columns: 1fr auto auto;
  align-items: center;
  padding: 8px 8px 0 20px;
  text-align: left;
}

.ios-date-picker header button {
  font-size: 28px;
}

.ios-date-picker .days {
  display: grid;
  grid-template: 28px repeat(6, 44px) / repeat(7, 1fr);
  place-items: center;
  padding: 0 8px 8px;
}

.ios-date-picker .days span {
  font-size: 13px;
  opacity: 0.6;
}

.ios-date-picker .days button {
  border-radius: 50%;
  color: inherit;
}

.ios-date-picker .days button[aria-pressed='true'] {
  background: var(--tint);
  color: light-dark(#fff, #000);
  font-weight: 600;
}
