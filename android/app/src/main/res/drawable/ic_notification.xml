<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp" android:height="24dp"
    android:viewportWidth="96" android:viewportHeight="96">
    <group android:translateX="0" android:translateY="0">
        <path android:fillColor="#FFFFFF" android:pathData="M9 80.5C8.2 70.5 32 62.3 55 62.3C74 62.3 86.6 68 87 76.8C87.4 87 71.5 92 49 92C28.5 92 9.6 88.6 9 80.5Z" />
        <path android:fillColor="#FFFFFF" android:pathData="M23.2 42.4C24.8 35 34.5 32.4 46 34C61 36.1 77.6 43.4 76.4 52C75.4 59 62 60.6 48.5 59.6C33 58.4 21.2 51.6 23.2 42.4Z" />
        <path android:fillColor="#FFFFFF" android:pathData="M32.6 24.2C30.8 17.6 40 8.4 50.5 6C58.4 4.2 64 7.8 64.4 14.4C64.9 22 58.4 29.4 48.5 30.8C41 31.9 34 29.4 32.6 24.2Z" />
    </group>
</vector>
