<?xml version="1.0" encoding="utf-8"?>
<!-- The paths of src/components/BellMark.js. Android uses only the alpha channel. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="100"
    android:viewportHeight="100">
    <group
        android:translateX="2"
        android:translateY="2">
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M48 6a7 7 0 0 1 7 7v2c12 3 20 14 20 27v13c0 7 3 12 8 16 2 2 1 6-2 6H15c-3 0-4-4-2-6 5-4 8-9 8-16V42c0-13 8-24 20-27v-2a7 7 0 0 1 7-7zM38 82h20a10 9 0 0 1-20 0z" />
        <path
            android:pathData="M8 39c1-10 5-18 12-25M88 39c-1-10-5-18-12-25"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="6" />
    </group>
</vector>
