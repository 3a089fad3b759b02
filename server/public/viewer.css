body {
  margin: 0;
  background: #0b1829;
  color: #f2f2f2;
  font:
    16px/1.4 system-ui,
    sans-serif;
}

header {
  position: sticky;
  top: 0;
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 44px;
  padding: 8px 16px;
  background: #132e5e;
}

h1 {
  flex: 1;
  margin: 0;
  overflow: hidden;
  font-size: 1.05rem;
  text-overflow: ellipsis;
  white-space: nowrap;
}

header a {
  padding: 11px 20px;
  border-radius: 22px;
  background: #5ba5e8;
  color: #0b1829;
  font-weight: 600;
  text-decoration: none;
}

main {
  max-width: 960px;
  margin: 0 auto;
  padding: 8px;
}

p {
  margin: 48px 16px;
  text-align: center;
}

.page {
  margin-bottom: 8px;
  background: #fff;
}

canvas,
iframe {
  display: block;
  width: 100%;
  border: 0;
}

iframe {
  aspect-ratio: 16 / 9;
  min-height: 200px;
}
