/* On a phone a covered screen keeps its layout. Here the navigators would collapse it, and a list would lose its place. */
#root div[style*="display: none"] {
  display: flex !important;
  visibility: hidden;
}

/* expo-camera mirrors a webcam's preview, but here it stands for a phone's back camera. */
video {
  transform: none !important;
}
