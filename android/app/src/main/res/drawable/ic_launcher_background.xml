<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <gradient android:angle="315" android:startColor="#2F6FD0" android:endColor="#1E5BAC" />
</shape>
