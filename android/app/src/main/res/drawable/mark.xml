<!-- Drawn by scripts/drawIcons.ts. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path android:strokeColor="#FFFFFF" android:strokeWidth="2.4" android:pathData="M33,66 L42,51 L55,57 L61,39 L75,48 L68,69" />
    <path android:fillColor="#FFFFFF" android:pathData="M28.75,66 a4.25,4.25 0 1,0 8.5,0 a4.25,4.25 0 1,0 -8.5,0z M37.75,51 a4.25,4.25 0 1,0 8.5,0 a4.25,4.25 0 1,0 -8.5,0z M50.75,57 a4.25,4.25 0 1,0 8.5,0 a4.25,4.25 0 1,0 -8.5,0z M56.75,39 a4.25,4.25 0 1,0 8.5,0 a4.25,4.25 0 1,0 -8.5,0z M70.75,48 a4.25,4.25 0 1,0 8.5,0 a4.25,4.25 0 1,0 -8.5,0z M63.75,69 a4.25,4.25 0 1,0 8.5,0 a4.25,4.25 0 1,0 -8.5,0z" />
</vector>
