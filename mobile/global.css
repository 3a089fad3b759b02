@tailwind base;
@tailwind components;
@tailwind utilities;

@layer components {
  /* Lays out a plain element of the web build as React Native lays out a View. */
  .like-a-view {
    position: relative;
    display: flex;
    flex-direction: column;
    flex-shrink: 0;
    align-items: stretch;
    min-width: 0;
    min-height: 0;
    text-align: start;
    user-select: none;
    touch-action: manipulation;
  }
}
