/* The renderer. It keeps to CSS that TV browsers have had for years. */
.cover {
  position: absolute;
  top: 0;
  left: 0;
  width: 100%;
  height: 100%;
}

.canvas {
  position: fixed;
  top: 50%;
  left: 50%;
  overflow: hidden;
}

.stage {
  z-index: 0;
  overflow: hidden;
  pointer-events: none;
}

.cover.fit {
  object-fit: contain;
}

.cover.fill {
  object-fit: cover;
}

.layer {
  z-index: 1;
  background: #000;
}

.layer[data-role='next'],
.unseen {
  z-index: 0;
  opacity: 0;
}

.layer[data-role='next'] * {
  animation-play-state: paused !important;
}

/* Not quite opaque, because a browser does not paint a video that is wholly covered. */
.layer[data-role='leaving'] {
  z-index: 2;
  opacity: 0.999;
}

.fading > .layer[data-role='leaving'] {
  animation: layer-leave linear forwards;
}

@keyframes layer-leave {
  to {
    opacity: 0;
  }
}

.zone {
  position: absolute;
  z-index: 0;
  overflow: hidden;
}

.app-frame {
  overflow: hidden;
  container-type: size;
}
