header,
main {
  max-width: 1440px;
  margin: 0 auto;
  padding: 20px;
}
header {
  display: flex;
  flex-wrap: wrap;
  gap: 14px;
  align-items: center;
  padding-bottom: 0;
}
header div {
  flex: 1 1 260px;
}
header label {
  flex: 0 1 340px;
}
main {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 360px), 1fr));
  gap: 16px;
}
.column {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px;
  align-content: start;
}
.hint,
ul:empty::before {
  color: var(--secondary-text);
  font-size: 13px;
}
form {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  gap: 10px;
  align-items: end;
}
form + form {
  padding-top: 12px;
  border-top: 1px solid var(--border);
}
label {
  display: grid;
  gap: 4px;
  color: var(--secondary-text);
  font-size: 13px;
}
.wide,
.switch {
  grid-column: 1 / -1;
}
.switch {
  display: flex;
  gap: 8px;
  align-items: center;
  color: var(--text);
  font-size: 15px;
}
input:not([type='checkbox']),
select {
  width: 100%;
  height: 40px;
  padding: 0 10px;
  border: 1px solid var(--field-border);
  border-radius: 12px;
  background: var(--surface);
  color: var(--text);
  font:
    15px system-ui,
    sans-serif;
}
input[type='checkbox'] {
  width: 18px;
  height: 18px;
  accent-color: var(--primary);
}
ul {
  max-height: 600px;
  padding: 0;
  overflow-y: auto;
  list-style: none;
}
ul:empty::before {
  content: attr(data-empty);
}
li {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  align-items: center;
  padding: 10px 0;
  border-top: 1px solid var(--border);
}
li div {
  flex: 1 1 170px;
  overflow-wrap: anywhere;
  white-space: pre-line;
}
li button {
  min-height: 34px;
  padding: 0 10px;
  font-size: 13px;
}
#toast {
  position: fixed;
  bottom: 20px;
  left: 50%;
  padding: 12px 20px;
  border-radius: 14px;
  background: var(--primary);
  color: var(--on-primary);
  font-weight: 600;
  translate: -50%;
}
#toast.error {
  background: var(--danger);
}
