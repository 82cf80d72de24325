<?xml version="1.0" encoding="utf-8"?>
<!-- Written by `npm run icons`. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android" android:width="108dp" android:height="108dp" android:viewportWidth="108" android:viewportHeight="108">
    <path android:strokeColor="#FFFFFF" android:strokeWidth="4.5" android:strokeLineCap="round" android:pathData="M32.5 53V44.5A12 12 0 0 1 44.5 32.5H53M75.5 55V63.5A12 12 0 0 1 63.5 75.5H55" />
    <path android:fillColor="#FFFFFF" android:fillType="evenOdd" android:pathData="M44.5 38H63.5A6.5 6.5 0 0 1 70 44.5V63.5A6.5 6.5 0 0 1 63.5 70H44.5A6.5 6.5 0 0 1 38 63.5V44.5A6.5 6.5 0 0 1 44.5 38ZM44.4 65.5Q41.4 65.5 43.1 63L48.6 54.6Q50.2 52.2 51.9 54.5L56.6 61L58.6 58.7Q60.1 57 61.5 58.8L64.8 63.1Q66.6 65.5 63.6 65.5ZM56.6 47.4A4 4 0 0 1 64.6 47.4A4 4 0 0 1 56.6 47.4Z" />
</vector>
